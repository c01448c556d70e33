// The names of the native stack's screens. Each comment lists the route's params.
export const ROUTES = {
  catalogs: 'Catalogs',
  catalogForm: 'CatalogForm', // { catalogId? }
  catalogDetail: 'CatalogDetail', // { catalogId }
  monument: 'Monument', // { monumentId, filter?, addedAt?, suggestions?, previousMonument? }
  photoViewer: 'PhotoViewer', // { monumentId, photoId }
  epitaph: 'Epitaph', // { monumentId }
  dateConverter: 'DateConverter', // { monumentId, personId }
  export: 'Export', // { catalogId }
  sendCatalog: 'SendCatalog', // { catalogId }
  importCatalog: 'ImportCatalog', // { catalogId? }
  settings: 'Settings',
  snippets: 'Snippets', // { script? }
  snippetForm: 'SnippetForm', // { snippet }, without an id for a new one
  restore: 'Restore', // { file? }
  about: 'About',
};
