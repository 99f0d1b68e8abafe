import { parseRecording } from './recording';

const HEADER = 't,gx,gy,gz,ax,ay,az';
const ROW = '0.5,1,-2,3e-1,4,5,9.81';
const PLAIN = `${HEADER}\n${ROW}\n`;

function parseText(text: string) {
  return parseRecording(Buffer.from(text));
}

test.each([
  ['plain', PLAIN],
  ['BOM and CRLF', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}`],
  ['blank lines and comments', `\n${HEADER}\n \n# moving\n${ROW}\n,,,\n`],
  ['a title', `Take 3; kitchen\n${PLAIN}`],
  ['a NumPy header', `# ${PLAIN}`],
  ['spaces and capitals', PLAIN.replaceAll(',', ' , ').toUpperCase()],
  ['quotes', PLAIN.replace(/[^,\n]+/g, '"$&"')],
  ['tabs', PLAIN.replaceAll(',', '\t')],
  ['semicolons and decimal commas', PLAIN.replaceAll(',', ';').replaceAll('.', ',')],
  ['other and reordered columns', 'az,note,ay,ax,gz,gy,gx,t\n9.81,a "note,5,4,0.3,-2,1,0.5'],
])('reads the same sample from a file with: %s', (_, text) => {
  expect(parseText(text)).toEqual([
    { timeSec: 0.5, gyro: [1, -2, 0.3], accel: [4, 5, 9.81], truth: null },
  ]);
});

test('reads the truth where it is complete', () => {
  const rows = parseText(`${HEADER},qw,qx,qy,qz\n${ROW},0.8,0.6,0,0\n${ROW},,,,\n${ROW},1,nan,0,0`);
  expect(rows.map(({ truth }) => truth)).toEqual([[0.6, 0, 0, 0.8], null, null]);
});

test.each([
  ['the file is empty', ''],
  ['line 2: the header lacks gz,az', 'Title\nt;gx;gy;ax;ay'],
  ['line 1: the header has the column gx more than once', `${HEADER},GX`],
  ['line 4, column gy: the value is missing', `${PLAIN}\n1,0,,0,0,0,9`],
  ['line 3, column az: the value is missing', `${PLAIN}1,0,0,0,0,0`],
  ['line 3, column t: "#N/A" is not a finite number', `${PLAIN}#N/A,0,0,0,0,0,9`],
  ['line 3, column gx: "0x10" is not a finite number', `${PLAIN}1,0x10,0,0,0,0,9`],
  ['line 3, column ax: "1e999" is not a finite number', `${PLAIN}1,0,0,0,1e999,0,9`],
  ['line 3, column t: "1,234" has another decimal mark', `${PLAIN}"1,234",0,0,0,0,0,9`],
  ['line 3: 8 cells, but the header has 7', `${PLAIN}1,0,0,0,0,0,9,81`],
])('rejects with: %s', (message, text) => {
  expect(() => parseText(text)).toThrow(message);
});
