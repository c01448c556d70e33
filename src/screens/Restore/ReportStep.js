import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { RestoreReport } from '../../components/RestoreReport.js';
import { BottomBar, Screen } from '../../components/Screen.js';

export function ReportStep({ report, onDone }) {
  return (
    <Screen
      footer={
        <BottomBar>
          <Button title="Go to catalogs" variant="primary" onPress={onDone} />
        </BottomBar>
      }
    >
      <FormScrollView>
        <RestoreReport title={report.title} report={report} />
        <Banner
          icon="undo-variant"
          message="The data from before is kept. You can go back to it, or discard it, in Settings."
        />
      </FormScrollView>
    </Screen>
  );
}
