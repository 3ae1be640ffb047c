module.exports = () => globalThis.standIn.disconnect();
