const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const COMMAND_PREFIXES = { 0x1b: 'ESC', 0x1c: 'FS', 0x1d: 'GS' };

/** The commands that a text receipt needs, each with its number of parameter bytes. */
const PARAMETER_COUNTS = {
  'ESC @': 0, // Initialize
  'FS .': 0, // Cancel Kanji mode
  'ESC M': 1, // Select font
  'ESC t': 1, // Select code page
  'ESC a': 1, // Set alignment
  'ESC E': 1, // Set bold
  'GS !': 1, // Set character size
  'GS V': 1, // Cut paper
};

const QR_STORE_FUNCTION = 0x50;

/** `GS ( k` has a 16-bit length, a symbol type, a function, and that function's parameters. */
function readQrCommand(bytes, index) {
  const byteCount = 5 + bytes[index + 3] + 256 * bytes[index + 4];
  const content = String.fromCharCode(...bytes.slice(index + 8, index + byteCount));
  const text = bytes[index + 6] === QR_STORE_FUNCTION ? `[QR ${content}]` : '';
  return { name: 'GS ( k', byteCount, text };
}

function readCommand(bytes, index) {
  const name = `${COMMAND_PREFIXES[bytes[index]]} ${String.fromCharCode(bytes[index + 1])}`;
  if (name === 'GS (') return readQrCommand(bytes, index);
  if (!(name in PARAMETER_COUNTS)) {
    throw new Error(`Unsupported ESC/POS command=${name} at index=${index}`);
  }
  return { name, byteCount: 2 + PARAMETER_COUNTS[name], text: '' };
}

/**
 * Interprets `bytes` as a printer would. Throws on any other command and on non-ASCII text.
 * @returns {{ lines: string[], commands: string[] }}
 */
export function decodeEscPos(bytes) {
  const commands = [];
  let text = '';
  let index = 0;
  while (index < bytes.length) {
    const byte = bytes[index];
    if (byte in COMMAND_PREFIXES) {
      const command = readCommand(bytes, index);
      commands.push(command.name);
      text += command.text;
      index += command.byteCount;
      continue;
    }
    if (byte === LINE_FEED || (byte >= 0x20 && byte <= 0x7e)) {
      text += String.fromCharCode(byte);
    } else if (byte !== CARRIAGE_RETURN) {
      throw new Error(`Unprintable byte=${byte} at index=${index}`);
    }
    index += 1;
  }
  return { lines: text.trimEnd().split('\n'), commands };
}
