/** @param {{ ids: string[], onDone: (outcome: string | null) => void, onClose: () => void }} _props */
export const ExportPdfSheet = (_props) => null;
