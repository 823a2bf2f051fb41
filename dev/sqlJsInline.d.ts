// The build with embedded WebAssembly has the same API as the package's main entry.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
