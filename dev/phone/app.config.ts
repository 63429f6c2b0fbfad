import createExpoConfig from '../../config/createExpoConfig';

export default createExpoConfig({
  name: 'Umbral Dev',
  applicationId: 'app.umbral.journal.dev',
  root: '../..',
});
