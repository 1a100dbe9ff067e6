/** For browsers and the viewer's web view. The token travels in a header, never in the address. */
export async function fetchFile(url: string, token: string, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` }, signal });
  if (!response.ok) throw new Error(`The download was refused with status ${response.status}`);
  return response.blob();
}
