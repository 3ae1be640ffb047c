// These take the API tests' divers and the remote ones.
export const ask = (from, to) => from.post('/friendships', { username: to.username });
export const block = (from, to) => from.post('/blocks', { username: to.username });

export async function befriend(a, b) {
  await ask(a, b);
  const reply = await ask(b, a);
  return reply.body ?? reply;
}
