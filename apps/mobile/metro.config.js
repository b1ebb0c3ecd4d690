const { getSentryExpoConfig } = require("@sentry/react-native/metro");

// Adds the debug ids that link a release to its source maps. Session replay is for browsers only.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
