// Stands in for `ramda` in the app's bundle; see metro.config.js.
exports.mapObjIndexed = require('ramda/src/mapObjIndexed');
