// firebase-functions logs every callable request at debug level, and binds `console.debug` on import.
console.debug = () => undefined;
