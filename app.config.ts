import createExpoConfig from './config/createExpoConfig';

if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    'EXPO_PUBLIC_API_URL must be an https:// URL in a production build. For development, run `npm run dev`.',
  );
}

export default createExpoConfig({
  name: 'Umbral',
  applicationId: 'app.umbral.journal',
  root: '.',
  extraPlugins: ['./config/withoutDevClient'],
});
