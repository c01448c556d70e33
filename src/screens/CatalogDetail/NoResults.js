import { EmptyState } from '../../components/StateViews.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { EMPTY_FILTER, getCategoryLabel } from '../../search/monumentFilter.js';
import { parseSearchQuery } from '../../search/parseSearchQuery.js';

const COMPLETION_TITLES = {
  noEpitaph: 'Every monument has an epitaph',
  noPhoto: 'Every monument has a photo',
  noLocation: 'Every monument has a location',
};

function describeState(filter) {
  const { category, searchText } = filter;
  const showAll = { actionTitle: 'Show all monuments', nextFilter: EMPTY_FILTER };
  const notFound = { icon: 'magnify', title: 'No monuments found' };
  const categoryText = `“${getCategoryLabel(category)}”`;

  if (!parseSearchQuery(searchText)) {
    const title = COMPLETION_TITLES[category];
    if (title) return { icon: 'check-circle-outline', title, ...showAll };
    return { ...notFound, message: `There is none under ${categoryText}.`, ...showAll };
  }
  if (category === 'all') {
    const message = 'Try part of a name, words from an epitaph, a number or a plot.';
    return { ...notFound, message, ...showAll };
  }
  return {
    ...notFound,
    message: `Only the monuments under ${categoryText} were searched.`,
    actionTitle: 'Search all monuments',
    nextFilter: { ...filter, category: 'all' },
  };
}

export function NoResults({ filter, onChangeFilter }) {
  const { actionTitle, nextFilter, ...state } = describeState(filter);
  useAnnouncement(state.title);
  return (
    <EmptyState
      {...state}
      action={{ title: actionTitle, onPress: () => onChangeFilter(nextFilter) }}
    />
  );
}
