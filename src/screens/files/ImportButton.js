const ImportButton = () => null;

export default ImportButton;
