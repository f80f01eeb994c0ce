// Class names have no effect under Jest; the browser tests see the styles.
module.exports = {};
