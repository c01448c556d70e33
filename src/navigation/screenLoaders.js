import { ROUTES } from './routes.js';

// A screen's module is evaluated when the screen first opens, which keeps the export, archive and
// date-reading code out of start-up.
export const SCREEN_LOADERS = {
  [ROUTES.catalogs]: () => require('../screens/Catalogs/CatalogsScreen.js').CatalogsScreen,
  [ROUTES.catalogForm]: () =>
    require('../screens/CatalogForm/CatalogFormScreen.js').CatalogFormScreen,
  [ROUTES.catalogDetail]: () =>
    require('../screens/CatalogDetail/CatalogDetailScreen.js').CatalogDetailScreen,
  [ROUTES.monument]: () => require('../screens/Monument/MonumentScreen.js').MonumentScreen,
  [ROUTES.photoViewer]: () =>
    require('../screens/PhotoViewer/PhotoViewerScreen.js').PhotoViewerScreen,
  [ROUTES.epitaph]: () => require('../screens/Epitaph/EpitaphScreen.js').EpitaphScreen,
  [ROUTES.dateConverter]: () =>
    require('../screens/DateConverter/DateConverterScreen.js').DateConverterScreen,
  [ROUTES.export]: () => require('../screens/Export/ExportScreen.js').ExportScreen,
  [ROUTES.sendCatalog]: () =>
    require('../screens/SendCatalog/SendCatalogScreen.js').SendCatalogScreen,
  [ROUTES.importCatalog]: () =>
    require('../screens/ImportCatalog/ImportCatalogScreen.js').ImportCatalogScreen,
  [ROUTES.settings]: () => require('../screens/Settings/SettingsScreen.js').SettingsScreen,
  [ROUTES.snippets]: () => require('../screens/Snippets/SnippetsScreen.js').SnippetsScreen,
  [ROUTES.snippetForm]: () =>
    require('../screens/SnippetForm/SnippetFormScreen.js').SnippetFormScreen,
  [ROUTES.restore]: () => require('../screens/Restore/RestoreScreen.js').RestoreScreen,
  [ROUTES.about]: () => require('../screens/About/AboutScreen.js').AboutScreen,
};
