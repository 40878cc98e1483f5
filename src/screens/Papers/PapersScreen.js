export const PapersScreen = () => null;
