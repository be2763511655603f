export function unbuilt(): never {
  throw new Error('This part is not built yet.');
}
