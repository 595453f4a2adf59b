import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createPreviewServices } from './preview/createPreviewServices';
import { applyFontScale } from './preview/fontScale';

const startPreview = async (): Promise<void> => {
  const parameters = new URLSearchParams(location.search);
  const services = await createPreviewServices(
    parameters.get('scenario') ?? 'sample',
  );
  applyFontScale(Number(parameters.get('fontScale') ?? 1));
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { services },
  });
};

startPreview();
