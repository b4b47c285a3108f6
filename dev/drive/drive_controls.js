export function mountDriveControls(services) {}
