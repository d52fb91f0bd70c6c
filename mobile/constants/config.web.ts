export const serverUrl: string = window.location.origin;
export const mapAvailable: boolean = true;
