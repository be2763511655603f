export function copyMapWorker(): void {}
