/** The build of sql.js that embeds its WebAssembly, so that Metro needs no asset configuration. */
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
