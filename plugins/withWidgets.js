// SCAFFOLD
module.exports = (config) => config;
