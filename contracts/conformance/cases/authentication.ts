import type { Harness } from '../harness';
import type { TestClient } from '../testClient';

const TOKEN_DENIAL = { t: 'denied', reason: 'token' };
const BUSY_DENIAL = { t: 'denied', reason: 'busy' };

export function defineAuthenticationTests(harness: Harness) {
  let token: string;
  let client: TestClient;

  beforeEach(async () => {
    const session = await harness.openSession();
    await session.client.closeSocket();
    token = session.token;
    client = await harness.connectClient();
  });

  async function connectOtherPhone() {
    const otherClient = await harness.connectClient();
    await otherClient.openSession(await harness.getCode(), 'phone-2');
    return otherClient;
  }

  it('answers a valid proof with its own', async () => {
    const proof = client.computeProof('host', token);
    expect(await client.sendAuth(token)).toEqual({ t: 'welcome', proof });
  });

  it('denies a proof made with another token', async () => {
    expect(await client.sendAuth('0'.repeat(64))).toEqual(TOKEN_DENIAL);
  });

  it('denies a token presented by another phone', async () => {
    expect(await client.sendAuth(token, 'phone-2')).toEqual(TOKEN_DENIAL);
  });

  it('denies a proof made for another socket', async () => {
    const otherClient = await harness.connectClient();
    expect(await client.sendProof(otherClient.computeProof('phone', token))).toEqual(TOKEN_DENIAL);
  });

  it("denies the plugin's own proof", async () => {
    expect(await client.sendProof(client.computeProof('host', token))).toEqual(TOKEN_DENIAL);
  });

  it.each(['', 'é'])('denies the proof "%s"', async (proof) => {
    expect(await client.sendProof(proof)).toEqual(TOKEN_DENIAL);
  });

  it('answers auth with busy while another phone is connected', async () => {
    const otherClient = await connectOtherPhone();
    expect(await client.sendAuth(token)).toEqual(BUSY_DENIAL);
    expect(await otherClient.isOpen()).toBe(true);
  });

  it('answers pair with busy while another phone is connected, and keeps the code', async () => {
    await connectOtherPhone();
    const code = await harness.getCode();
    expect(await client.sendPair(code)).toEqual(BUSY_DENIAL);
    expect(await harness.getCode()).toBe(code);
  });

  it('welcomes a phone once the other has left', async () => {
    await (await connectOtherPhone()).closeSocket();
    expect(await (await harness.connectClient()).sendAuth(token)).toMatchObject({ t: 'welcome' });
  });

  it("closes a phone's older socket when it authenticates again", async () => {
    const olderClient = await harness.resumeSession(token);
    expect(await client.sendAuth(token)).toMatchObject({ t: 'welcome' });
    await olderClient.waitUntilClosed();
    expect(await client.sendRequest([{ t: 'ping', n: 1 }], 'pong')).toMatchObject({ n: 1 });
  });

  it('keeps the older socket when the newer one fails to authenticate', async () => {
    const olderClient = await harness.resumeSession(token);
    await client.sendAuth('0'.repeat(64));
    expect(await olderClient.isOpen()).toBe(true);
  });
}
