const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const PROJECT_ROOT = path.join(__dirname, '..');
const SOURCE_PATH = path.join(PROJECT_ROOT, 'src/assets/icon.svg');
const IOS_ASSET_CATALOG = 'ios/Dotkeep/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Each stylesheet hides one of the two layers of icon.svg.
const MARK_ONLY = '#background { display: none }';
const BACKGROUND_ONLY = '#mark { display: none }';

// Corner radii, as fractions of the icon size.
const ROUNDED_SQUARE = 0.225;
const CIRCLE = 0.5;

const LOGO_SIZE = 96;

const renderIcon = (size, stylesheet) =>
  sharp(SOURCE_PATH, { svg: { stylesheet } }).resize(size, size, {
    fit: 'contain',
    background: 'transparent',
  });

const renderRoundedIcon = (size, radiusFraction) => {
  const mask = `<svg width="${size}" height="${size}">
    <rect width="${size}" height="${size}" rx="${size * radiusFraction}" />
  </svg>`;
  return renderIcon(size).composite([
    { input: Buffer.from(mask), blend: 'dest-in' },
  ]);
};

const addPadding = (image, padding) =>
  image.extend({
    top: padding,
    right: padding,
    bottom: padding,
    left: padding,
    background: 'transparent',
  });

const getIosImages = () => [
  // The App Store rejects an icon that has an alpha channel.
  [
    `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    renderIcon(1024).removeAlpha(),
  ],
  ...[2, 3].map(scale => [
    `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    renderRoundedIcon(LOGO_SIZE * scale, ROUNDED_SQUARE),
  ]),
];

const getAndroidImages = ([density, scale]) => {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawableDirectory = `${ANDROID_RESOURCES}/drawable-${density}`;
  return [
    // Android 7 icons are 48 dp, including a margin.
    [
      `${mipmapDirectory}/ic_launcher.png`,
      addPadding(renderRoundedIcon(44 * scale, ROUNDED_SQUARE), 2 * scale),
    ],
    [
      `${mipmapDirectory}/ic_launcher_round.png`,
      addPadding(renderRoundedIcon(44 * scale, CIRCLE), 2 * scale),
    ],
    // Adaptive layers are 108 dp, of which a launcher shows the central 72.
    [
      `${mipmapDirectory}/ic_launcher_background.png`,
      renderIcon(108 * scale, BACKGROUND_ONLY),
    ],
    [
      `${mipmapDirectory}/ic_launcher_foreground.png`,
      addPadding(renderIcon(72 * scale, MARK_ONLY), 18 * scale),
    ],
    // A status bar icon is 24 dp, and only its alpha channel is used.
    [
      `${drawableDirectory}/ic_notification.png`,
      addPadding(renderIcon(20 * scale, MARK_ONLY).trim(), 2 * scale),
    ],
    // Android 12 and later scale the splash icon to 288 dp.
    [
      `${drawableDirectory}/launch_logo.png`,
      addPadding(
        renderRoundedIcon(LOGO_SIZE * scale, ROUNDED_SQUARE),
        ((288 - LOGO_SIZE) / 2) * scale,
      ),
    ],
  ];
};

const generateIcons = async () => {
  const images = [
    ['src/assets/logo.png', renderRoundedIcon(LOGO_SIZE * 3, ROUNDED_SQUARE)],
    ...getIosImages(),
    ...Object.entries(ANDROID_SCALES).flatMap(getAndroidImages),
  ];
  for (const [relativePath, image] of images) {
    const outputPath = path.join(PROJECT_ROOT, relativePath);
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    await image.png({ compressionLevel: 9 }).toFile(outputPath);
  }
  console.log(`Wrote ${images.length} images.`);
};

generateIcons();
