import * as v from 'valibot';

import { DEFAULT_PORT } from '@link/limits';
import { portSchema } from '@link/messages';
import type { Address } from '@link/transport';

export const CODE_LENGTH = 4;

const IP_ERROR = 'IP address must be four numbers from 0 to 255, like 192.168.1.5.';
const PORT_ERROR = 'Port must be a number from 1 to 65535.';

/** The zero of each script that number pads use: Arabic-Indic, Persian, Devanagari, Bengali. */
const SCRIPT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

export type AddressErrors = Partial<Record<keyof Address, string>>;

function toAsciiDigit(digit: string): string {
  const codeUnit = digit.charCodeAt(0);
  const zero = SCRIPT_ZEROS.find((start) => codeUnit >= start && codeUnit <= start + 9);
  return zero === undefined ? digit : String(codeUnit - zero);
}

/** Converts full-width forms and other scripts' digits to ASCII, and drops invisible marks. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u09ef]/g, toAsciiDigit)
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim();
}

export function extractDigits(text: string): string {
  return normalizeText(text).replace(/\D/g, '');
}

function parseIp(text: string): string | null {
  const parts = text.split(/[.,。٫]/).map((part) => part.trim());
  const isValid =
    parts.length === 4 && parts.every((part) => /^\d{1,3}$/.test(part) && Number(part) <= 255);
  // Leading zeros are removed because a URL parser would read them as octal.
  return isValid ? parts.map(Number).join('.') : null;
}

function parsePort(text: string): number | null {
  if (text === '') {
    return DEFAULT_PORT;
  }
  return /^\d+$/.test(text) && v.is(portSchema, Number(text)) ? Number(text) : null;
}

/** A port pasted with the IP address takes precedence over `portText`. */
export function parseAddress(
  ipText: string,
  portText: string,
): Address | { errors: AddressErrors } {
  const [hostText = '', ...portParts] = normalizeText(ipText)
    .replace(/^(ws|http):\/\/|\/$/gi, '')
    .split(':');
  const ip = portParts.length > 1 ? null : parseIp(hostText);
  const pastedPortText = portParts.length === 1 ? portParts.join('').trim() : '';
  const port = parsePort(pastedPortText || normalizeText(portText));
  if (ip !== null && port !== null) {
    return { ip, port };
  }
  return { errors: { ip: ip ? undefined : IP_ERROR, port: port ? undefined : PORT_ERROR } };
}
