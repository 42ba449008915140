module.exports = ({ config }) => ({
  ...config,
  extra: { serverUrl: process.env.COUNTERSIGN_SERVER_URL },
});
