import { screen } from '@testing-library/react-native';
import { StyleSheet, useColorScheme } from 'react-native';
import { renderDomains } from '../../test/helpers/renderApp';
import { installFakeClock } from '../../test/helpers/testServices';
import {
  pressButton,
  pressControl,
  queryHeading,
  setForeground,
  swipeRow,
  typeText,
} from '../../test/helpers/userActions';
import { darkTheme, lightTheme } from './themes';

installFakeClock();

const MIN_CONTRAST_RATIO = 4.5;

/** The WCAG 2 relative luminance of a `#RRGGBB` colour. */
const getLuminance = color => {
  const [red, green, blue] = color
    .match(/^#(..)(..)(..)$/)
    .slice(1)
    .map(hex => {
      const channel = parseInt(hex, 16) / 255;
      return channel <= 0.04045
        ? channel / 12.92
        : ((channel + 0.055) / 1.055) ** 2.4;
    });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const findLowContrastPairs = pairs =>
  pairs.filter(
    ({ color, background }) =>
      getContrastRatio(color, background) < MIN_CONTRAST_RATIO,
  );

const getStyle = element =>
  (typeof element.type === 'string' &&
    StyleSheet.flatten(element.props.style)) ||
  {};

const getBackground = element =>
  getStyle(element).backgroundColor ?? getBackground(element.parent);

const listRenderedPairs = () => [
  ...screen.getAllByText(/\S/).map(element => ({
    text: element.props.children,
    color: getStyle(element).color,
    background: getBackground(element),
  })),
  ...screen.queryAllByPlaceholderText(/\S/).map(element => ({
    text: element.props.placeholder,
    color: element.props.placeholderTextColor,
    background: getBackground(element),
  })),
];

const SPREADSHEET_TEXT =
  'example.com 2028-01-01\nnew.com 2028-01-01\ninvalid.com 2028-02-30';

const denyPermission = services => {
  services.notifier.permission = 'denied';
  return setForeground(services, true);
};

// A step is the name of a button to press, or a function.
const FLOWS = {
  'the list and its sheets': [
    () => swipeRow('example.com'),
    'Filter',
    /^Show /,
    'Sort',
    'Close',
    'Review',
    /as renewed$/,
  ],
  selection: [
    'More actions',
    'Select',
    'Select all',
    'Check',
    'Edit',
    'Set category',
  ],
  'the detail screen': [
    'example.com',
    'Check now',
    'Mark as renewed',
    'Save',
    'Delete',
  ],
  'the form': ['Add domain', 'Save', 'Currency, USD'],
  Statistics: ['Statistics', () => pressControl('radio', 'Cost')],
  'Settings and the empty list': [
    'Settings',
    /^Scheduled reminders/,
    'Back',
    denyPermission,
    'Delete all data',
    'Continue',
    'Delete everything',
    'Domains',
  ],
  'an import': [
    'More actions',
    'Add from spreadsheet',
    () => typeText('Rows', SPREADSHEET_TEXT),
    'Use pasted rows',
    'Continue',
  ],
};

test.each([
  ['#000000', 21],
  ['#777777', 4.48],
])('%s on white has the reference ratio %d', (color, expectedRatio) => {
  expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'the %s theme has a contrast of at least 4.5',
  (colorScheme, { colors, tints }) => {
    test('for the text of a badge or banner in any accent', () => {
      const pairs = Object.entries(tints).flatMap(([accent, background]) =>
        [colors[accent], colors.text, colors.textSecondary].map(color => ({
          accent,
          color,
          background,
        })),
      );

      expect(findLowContrastPairs(pairs)).toEqual([]);
    });

    test('at both ends of the header gradient', () => {
      const pairs = [colors.headerStart, colors.headerEnd].map(background => ({
        color: colors.onFill,
        background,
      }));

      expect(findLowContrastPairs(pairs)).toEqual([]);
    });

    test.each(Object.entries(FLOWS))(
      'for all rendered text in %s',
      async (_title, steps) => {
        useColorScheme.mockReturnValue(colorScheme);
        const services = await renderDomains([
          {
            expiryDate: '2027-01-01',
            autoRenew: true,
            registrar: 'Gandi',
            renewalCost: 10,
            tags: ['client'],
          },
          { name: 'soon.com', expiryDate: '2027-01-19' },
          { name: 'later.com', expiryDate: '2029-01-01', willRenew: false },
        ]);
        services.network.getResponse = () => ({ status: 503 });
        expect(getBackground(queryHeading('Domains'))).toBe(colors.background);

        for (const step of steps) {
          await (typeof step === 'function'
            ? step(services)
            : pressButton(step));
          expect(findLowContrastPairs(listRenderedPairs())).toEqual([]);
        }
      },
    );
  },
);
