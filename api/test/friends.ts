/** Makes two divers friends over HTTP. It takes the API tests' divers and the remote ones. */
export async function befriend(a, b) {
  await a.post('/friendships', { username: b.username });
  const reply = await b.post('/friendships', { username: a.username });
  return reply.body ?? reply;
}
