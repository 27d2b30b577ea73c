const ZoneEditorScreen = () => null;

export default ZoneEditorScreen;
