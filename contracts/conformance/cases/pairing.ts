import type { Harness } from '../harness';
import type { TestClient } from '../testClient';

export function definePairingTests(harness: Harness) {
  async function sendWrongCodes(client: TestClient, attemptCount: number) {
    const wrongCode = await harness.getWrongCode();
    const answers = [];
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      answers.push(await client.sendPair(wrongCode));
    }
    return answers;
  }

  function buildDenial(left: number) {
    return { t: 'denied', reason: 'code', left };
  }

  it('has a four-digit code', async () => {
    expect(await harness.getCode()).toMatch(/^\d{4}$/);
  });

  it('answers the right code with a 32-byte token in hex', async () => {
    const { token } = await harness.openSession();
    expect(token).toMatch(/^[0-9a-f]{64}$/);
  });

  it('counts five wrong codes down to zero on one socket', async () => {
    const client = await harness.connectClient();
    expect(await sendWrongCodes(client, 5)).toEqual([4, 3, 2, 1, 0].map(buildDenial));
  });

  it('accepts the right code on the fifth attempt', async () => {
    const client = await harness.connectClient();
    await sendWrongCodes(client, 4);
    expect(await client.sendPair(await harness.getCode())).toMatchObject({ t: 'paired' });
  });

  it('counts wrong codes across connections', async () => {
    const first = await harness.connectClient();
    await sendWrongCodes(first, 2);
    await first.closeSocket();
    expect(await sendWrongCodes(await harness.connectClient(), 1)).toEqual([buildDenial(2)]);
  });

  it('refuses the right code from any phone after five wrong ones, even an hour later', async () => {
    await sendWrongCodes(await harness.connectClient(), 5);
    await harness.plugin.advanceClock(3600);
    const client = await harness.connectClient();
    expect(await client.sendPair(await harness.getCode(), 'phone-2')).toEqual(buildDenial(0));
  });

  it('gives five more attempts with a new code', async () => {
    const client = await harness.connectClient();
    await sendWrongCodes(client, 5);
    const code = await harness.plugin.issueNewCode();
    expect(await sendWrongCodes(client, 1)).toEqual([buildDenial(4)]);
    expect(await client.sendPair(code)).toMatchObject({ t: 'paired' });
  });

  it('replaces a code that worked', async () => {
    const usedCode = await harness.getCode();
    await (await harness.openSession()).client.closeSocket();
    const client = await harness.connectClient();
    expect(await client.sendPair(usedCode)).toEqual(buildDenial(4));
  });

  it('replaces the token of a phone that pairs again', async () => {
    const first = await harness.openSession();
    const second = await harness.openSession();
    expect(await (await harness.connectClient()).sendAuth(first.token)).toMatchObject({
      reason: 'token',
    });
    expect(await (await harness.connectClient()).sendAuth(second.token)).toMatchObject({
      t: 'welcome',
    });
  });

  it('pairs a phone whose name is over 128 characters', async () => {
    const client = await harness.connectClient();
    const pair = {
      t: 'pair',
      code: await harness.getCode(),
      phone: 'phone-1',
      name: '🎥'.repeat(200),
    };
    expect(await client.sendRequest([pair], 'paired', 'denied')).toMatchObject({ t: 'paired' });
  });
}
