/** Adds the one setting that depends on the build machine. Android needs the file to receive push. */
module.exports = ({ config }) => ({
  ...config,
  android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
});
