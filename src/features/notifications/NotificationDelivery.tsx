/** Mounted once while a real person is signed in. */
export function NotificationDelivery(): null {
  return null;
}
