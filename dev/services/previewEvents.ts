interface PreviewEvents {
  /** The app asked the system to reload its widgets. */
  widgetReload: null;
  /** A widget tap may have changed the task index. */
  widgetTap: null;
  link: string;
  subscriptionChange: null;
}

/** Delivers an event to every page of the preview, as the system does across processes. */
export function emitEvent<Name extends keyof PreviewEvents>(
  name: Name,
  data: PreviewEvents[Name],
): void {
  const channel = new BroadcastChannel(name);
  channel.postMessage(data);
  channel.close();
}

export function subscribeToEvent<Name extends keyof PreviewEvents>(
  name: Name,
  listener: (data: PreviewEvents[Name]) => void,
): () => void {
  const channel = new BroadcastChannel(name);
  channel.onmessage = (event: MessageEvent<PreviewEvents[Name]>) =>
    listener(event.data);
  return () => channel.close();
}
