/** The ZIP library is large, and most runs never need it. */
export const load = {
  exportArchive: () => require('./export/exportArchive').exportArchive,
  openArchive: () => require('./import/openArchive').openArchive,
  planImport: () => require('./import/planImport').planImport,
  importArchive: () => require('./import/importArchive').importArchive,
  folderArchives: () => require('./folder/folderArchives'),
};
