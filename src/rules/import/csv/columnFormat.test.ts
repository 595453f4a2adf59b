import { randomUUID } from 'crypto';
import { parseCsvImport } from '../csvImport';

const OPTIONS = {
  defaultCurrency: 'GBP',
  now: new Date('2027-01-09T12:00:00Z'),
  createId: randomUUID,
};

const parseRows = (header, rows, choices) => {
  const lines = rows.map((row, index) => `d${index}.example;${row}`);
  return parseCsvImport([`Domain;${header}`, ...lines].join('\n'), {
    ...OPTIONS,
    ...choices,
  });
};
const parseCosts = (header, cells, choices) =>
  parseRows(
    `Expiry;${header}`,
    cells.map(cell => `2027-03-04;${cell}`),
    choices,
  );
const getAnswerLabels = ({ question }) =>
  question.answers.map(({ label }) => label);

describe('date order', () => {
  test.each([
    [['06/03/2027', '25/03/2027'], '2027-03-06'],
    [['06/03/2027', '03/25/2027'], '2027-06-03'],
    [['06.03.27', '25.03.27'], '2027-03-06'],
    [['03/03/2027'], '2027-03-03'],
  ])('follows from the column %j', (cells, expected) => {
    expect(parseRows('Expiry', cells).valid[0].expiryDate).toBe(expected);
  });

  test.each([
    [['06/03/2027'], ['6 March 2027', '3 June 2027']],
    [
      ['06/03/2027', '25/03/2027', '03/25/2027'],
      ['6 March 2027', '3 June 2027'],
    ],
    [
      ['27/03/04', '28/01/15'],
      ['27 March 2004', '4 March 2027'],
    ],
  ])('is a question for the column %j', (cells, labels) => {
    const result = parseRows('Expiry', cells);
    expect(result.question.text).toBe(`Which date is ${cells[0]} in “Expiry”?`);
    expect(getAnswerLabels(result)).toEqual(labels);
  });

  test('follows a format in the header', () => {
    const { valid } = parseRows('Expiry (MM/DD/YYYY)', ['06/03/2027']);
    expect(valid[0].expiryDate).toBe('2027-06-03');
  });

  test('follows the cells if they contradict the header', () => {
    const { valid } = parseRows('Expiry (MM/DD/YYYY)', [
      '06/03/2027',
      '25/03/2027',
    ]);
    expect(valid[0].expiryDate).toBe('2027-03-06');
  });

  test('follows a separate answer for each column', () => {
    const parseWith = choices =>
      parseRows('Expiry;Created', ['06/03/2027;06/03/2020'], choices);
    const firstAnswer = parseWith({}).question.answers[0];
    const secondAnswer = parseWith(firstAnswer.choices).question.answers[1];
    expect(parseWith(secondAnswer.choices).valid).toMatchObject([
      { expiryDate: '2027-03-06', registrationDate: '2020-06-03' },
    ]);
  });
});

describe('the decimal separator', () => {
  test.each([
    [['1.234', '12,99'], 1234],
    [['1.234', '12.99'], 1.23],
    [['1,234', '12.99'], 1234],
    [['12,99', '12.99'], 12.99],
    [['1,234円'], 1234],
  ])('follows from the column %j', (cells, expected) => {
    expect(parseCosts('Cost', cells).valid[0].renewalCost).toBe(expected);
  });

  test('is a question when no cell decides it', () => {
    expect(getAnswerLabels(parseCosts('Cost', ['15', '1.234']))).toEqual([
      '1.23',
      '1,234.00',
    ]);
  });

  test('does not follow from an amount in another currency', () => {
    expect(parseCosts('Cost', ['$12.99', '1.200 €']).question.text).toContain(
      '1.200 €',
    );
  });

  test('applies the answer only to amounts that have two readings', () => {
    const cells = ['$12.99', '1.200 €'];
    const { choices } = parseCosts('Cost', cells).question.answers[1];
    expect(parseCosts('Cost', cells, choices).valid).toMatchObject([
      { renewalCost: 12.99 },
      { renewalCost: 1200 },
    ]);
  });

  test('follows the answer', () => {
    const { choices } = parseCosts('Cost', ['1.234']).question.answers[1];
    expect(parseCosts('Cost', ['1.234'], choices).valid[0].renewalCost).toBe(
      1234,
    );
  });
});

describe('a cost', () => {
  test.each([
    ['Cost', '12.99', 12.99, 'GBP'],
    ['Cost', '$ 1,250.00', 1250, 'USD'],
    ['Cost', '1\u202f250,50\u00a0€', 1250.5, 'EUR'],
    ['Cost', "CHF 1'250.–", 1250, 'CHF'],
    ['Cost', 'R$ 40,00', 40, 'BRL'],
    ['Cost', 'Rs. 1,25,000', 125000, 'INR'],
    ['Cost', '990 руб.', 990, 'RUB'],
    ['Cost', '$12.99 CAD/yr', 12.99, 'CAD'],
    ['Cost', '1.299E+01', 12.99, 'GBP'],
    ['Cost', 'Free', 0, 'GBP'],
    ['Price (EUR)', '9,5', 9.5, 'EUR'],
    ['costUSD', '9', 9, 'USD'],
    ['Cost;Currency', '$9;aud', 9, 'AUD'],
    ['Cost;Currency', '9;€', 9, 'EUR'],
    ['Cost;Currency', '69;RMB', 69, 'CNY'],
    ['Cost;Currency', '9;US Dollar', 9, 'USD'],
    ['Cost;Currency', '9;CAD ($)', 9, 'CAD'],
    ['Cost', '€9 a year', 9, 'EUR'],
    ['更新料金', '￥1,408', 1408, 'JPY'],
    ['续费价格', '¥69.00', 69, 'CNY'],
  ])(
    'under "%s" written "%s" is %d %s',
    (header, cell, renewalCost, currency) => {
      expect(parseCosts(header, [cell]).valid).toMatchObject([
        { renewalCost, currency },
      ]);
    },
  );

  test.each(['1.50/month', '12 99', '10-12', '1.2.3', '9 constructor'])(
    'written "%s" is invalid',
    cell => {
      expect(parseCosts('Cost', [cell]).invalid[0].reason).toContain(cell);
    },
  );

  test('is invalid if its symbol contradicts the currency column', () => {
    expect(parseCosts('Cost;Currency', ['$1500;JPY']).invalid[0].reason).toBe(
      'Row 2: Currency “JPY” differs from the currency in the cost',
    );
  });

  test('in "$" has the default currency if that is a dollar', () => {
    expect(
      parseCosts('Cost', ['$9'], { defaultCurrency: 'CAD' }).valid[0].currency,
    ).toBe('CAD');
  });

  test('in "kr" is a question if the default currency does not use that symbol', () => {
    expect(getAnswerLabels(parseCosts('Cost', ['129 kr']))).toEqual([
      'SEK',
      'NOK',
      'DKK',
      'ISK',
    ]);
  });

  test('keeps the answer for one symbol while another is answered', () => {
    const parseWith = choices =>
      parseCosts('Cost', ['129 kr', '¥69', '5'], choices);
    const firstAnswer = parseWith({}).question.answers[1];
    const secondAnswer = parseWith(firstAnswer.choices).question.answers[1];
    const { valid } = parseWith(secondAnswer.choices);
    expect(valid.map(domain => domain.currency)).toEqual(['NOK', 'CNY', 'GBP']);
  });
});
