import { parseCsvTable } from './csvTable';
import { detectColumns } from './detectColumns';

const detectMapping = (...lines) =>
  detectColumns(parseCsvTable(lines.join('\n')));

test.each([
  [
    'snake-case API fields',
    'id,name,current_registrar,created_at,registered_at,updated_at,expires_at,auto_renew,privacy\n46450,a.example,Cloudflare,2024-01-01,2020-03-04,2026-01-01,2027-03-04,true,true',
    {
      name: 1,
      registrar: 2,
      registrationDate: 4,
      expiryDate: 6,
      autoRenew: 7,
      whoisPrivacy: 8,
    },
  ],
  [
    'dotted API fields',
    'domain.name,dates.registry_created_at,dates.registry_ends_at,autorenew\na.example,2020-03-04,2027-03-04,False',
    { name: 0, registrationDate: 1, expiryDate: 2, autoRenew: 3 },
  ],
  [
    'camel-case API fields',
    'DomainName,AutoRenew,TransferLock,Expiry\na.example,true,false,1804161600.0',
    { name: 0, autoRenew: 1, expiryDate: 3 },
  ],
  [
    'EPP abbreviations',
    'domain;crDate;exDate;reDate;renewalMode\na.example;2020-03-04;2027-03-04;2027-03-05;AUTORENEW',
    { name: 0, registrationDate: 1, expiryDate: 2, autoRenew: 4 },
  ],
  [
    'three renewal columns',
    'Name,Website,Renewal,Renewal fee,Renews\nShop,a.example,Manual,45000,4 Mar 2027',
    { name: 1, autoRenew: 2, renewalCost: 3, expiryDate: 4 },
  ],
  [
    'other expiry columns',
    'Domain,SSL expiry date,Days to expiry,Expired,Renewal date\na.example,2027-02-01,54,No,2027-03-04',
    { name: 0, expiryDate: 4 },
  ],
  [
    'other hostname columns',
    'Name server,Domain registrar,Domain e-mail,Site\nns1.example.net,name.com,me@a.example,a.example',
    { registrar: 1, name: 3 },
  ],
  [
    'a partly filled Unicode column',
    'Domain Unicode,Domain,Expiry\n,a.example,2027-03-04\nbücher.de,xn--bcher-kva.de,2027-03-04',
    { name: 1, expiryDate: 2 },
  ],
  [
    'gaps in the best-named columns',
    'Domain,Website,Notes,Comment\na.example,b.example,,x\n,c.example,y,x',
    { name: 0, notes: 2 },
  ],
  [
    'a past renewal date and an id',
    'Domain,Renewed on,Registry ID,Date\na.example,2026-03-04,1234567890,2027-03-04',
    { name: 0, expiryDate: 3 },
  ],
  [
    'foreign categories',
    'Domain,Expiry,Category\na.example,2027-03-04,Business\nb.example,2027-03-04,Idle',
    { name: 0, expiryDate: 1 },
  ],
  [
    'German',
    'Domäne;Registriert am;Ablaufdatum;Preis;Automatische Verlängerung\na.example;24.03.2020;24.03.2027;9,90 €;Ja',
    {
      name: 0,
      registrationDate: 1,
      expiryDate: 2,
      renewalCost: 3,
      autoRenew: 4,
    },
  ],
  [
    'French',
    "Nom de domaine;Date de création;Date d'expiration;Renouvellement auto\na.example;24/03/2020;24/03/2027;Oui",
    { name: 0, registrationDate: 1, expiryDate: 2, autoRenew: 3 },
  ],
  [
    'Portuguese',
    'Domínio,Data de criação,Data de expiração,Status\na.example,24/03/2020,24/03/2027,Publicado',
    { name: 0, registrationDate: 1, expiryDate: 2 },
  ],
  [
    'Russian',
    'Домен;Дата регистрации;Дата окончания;Автопродление\nпример.example;24.03.2020;24.03.2027;Да',
    { name: 0, registrationDate: 1, expiryDate: 2, autoRenew: 3 },
  ],
  [
    'Japanese',
    'ドメイン名,登録期限日,登録日,自動更新\na.example,2027年3月4日,2020年3月4日,設定済み',
    { name: 0, expiryDate: 1, registrationDate: 2, autoRenew: 3 },
  ],
  [
    'Chinese',
    '域名,域名状态,注册日期,到期日期,备注\na.example,正常,2020-03-04,2027-03-04,商店',
    { name: 0, registrationDate: 2, expiryDate: 3, notes: 4 },
  ],
  [
    'an unknown language',
    'Nhà đăng ký,Tên miền,Ngày đăng ký,Ngày hết hạn\nname.com,a.example,2020-03-04,2027-03-04\nname.com,b.example,2021-03-04,2028-03-04',
    { name: 1, expiryDate: 3 },
  ],
  [
    'no header',
    '46450,ns1.example.net,a.example,2027-03-04,2020-03-04',
    { name: 2, expiryDate: 3 },
  ],
  ['a bare number and no header', 'a.example,46450', { name: 0 }],
])('maps a table with %s', (_, text, expected) => {
  expect(detectMapping(text)).toEqual(expected);
});

test.each([
  ['registry_ends_at', 'authinfo_expires_at'],
  ['RegistrationExpirationDate', 'ExpirationDate'],
  ['Renewal date', 'Card expiry'],
  ['Domain renewal', 'Host expiry'],
  ['Expiry date', 'VPS expiry'],
  ['New expiry', 'Old expiry'],
  ['Next renewal', 'Renewal date'],
  ['Valid thru', 'Auto-renew date'],
  ['Exp', 'Drop date'],
  ['域名到期时间', '证书到期'],
])(
  'reads the expiry date from "%s" and not from "%s"',
  (header, otherHeader) => {
    const mapping = detectMapping(
      `Domain,${otherHeader},${header}`,
      'a.example,2028-05-18,2027-03-04',
    );
    expect(mapping.expiryDate).toBe(2);
  },
);

test.each(['Date added', 'Inserted', 'Sold date', 'Purchase date'])(
  'does not fall back on "%s" for the expiry date',
  header => {
    const mapping = detectMapping(
      `Domain,Created,${header}`,
      'a.example,2020-03-04,2024-03-04',
    );
    expect(mapping).toEqual({ name: 0, registrationDate: 1 });
  },
);

test.each([
  'Renewal',
  'Annual renewal (USD)',
  '$/yr',
  'Cost to renew',
  'Price per year',
])('prefers "%s" to a bare "Cost"', header => {
  const mapping = detectMapping(
    `Domain,Expiry,Cost,${header}`,
    'a.example,2027-03-04,500.00,12.99',
  );
  expect(mapping.renewalCost).toBe(3);
});

test.each([
  ['Price,Min offer', '2495,500'],
  ['List price', '2495'],
  ['ICANN fee', '0.18'],
  ['Cost centre', '4410'],
  ['renewal_price_cents', '1299'],
  ['Renewal', '2027'],
  ['Public WHOIS', 'Yes'],
  ['Manual renewal', 'Yes'],
  ['Renewal link', 'https://a.example/renew'],
])('leaves "%s" holding "%s" unmapped', (header, cells) => {
  const mapping = detectMapping(
    `Domain,Expiry,${header}`,
    `a.example,2027-03-04,${cells}`,
  );
  expect(mapping).toEqual({ name: 0, expiryDate: 1 });
});

test.each(['Registration date', 'Auto-renew', 'Privacy'])(
  'leaves "%s" unmapped if none of its cells can be read',
  header => {
    const mapping = detectMapping(
      `Domain,Expiry,${header}`,
      'a.example,2027-03-04,2015',
      'b.example,2027-03-04,2016',
    );
    expect(mapping).toEqual({ name: 0, expiryDate: 1 });
  },
);

test('does not read dates under "Registered at" as a registrar', () => {
  const mapping = detectMapping(
    'Domain,Expiry,Creation date,Registered at',
    'a.example,2027-03-04,2020-03-04,2020-03-04',
  );
  expect(mapping).toEqual({ name: 0, expiryDate: 1, registrationDate: 2 });
});

test('ignores "Domain" before the header of a text field', () => {
  const mapping = detectMapping(
    'Website,Expiry,Domain provider,Domain tags',
    'a.example,2027-03-04,Gandi,shop',
  );
  expect(mapping).toEqual({ name: 0, expiryDate: 1, registrar: 2, tags: 3 });
});

test.each([
  ['Price,Price currency,Renewal price,Renewal currency', '900,USD,12,EUR', 5],
  ['Price,Currency,Renewal price,Currency', '900,USD,12,EUR', 5],
  ['Currency,Price,Renewal currency,Renewal price', 'USD,900,EUR,12', 4],
])('finds the currency of the renewal in "%s"', (header, cells, expected) => {
  const mapping = detectMapping(
    `Domain,Expiry,${header}`,
    `a.example,2027-03-04,${cells}`,
  );
  expect(mapping.currency).toBe(expected);
});
