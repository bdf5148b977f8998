// Renders every native icon and launch image from the SVG files in assets/brand.
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { chromium } from '@playwright/test'
import { findChromium } from '../e2e/support/findChromium'

type Image = { outputPath: string; sizePx: number; css?: string; svg?: string }

const IOS_IMAGES = 'ios/Leaklight/Images.xcassets'
const ANDROID_RESOURCES = 'android/app/src/main/res'
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4
}

const ROUNDED = 'svg { border-radius: 22.5% }'
const TRANSPARENT = '#background { display: none }'
const WHITE =
  '#shield { stroke: white } #keyhole { fill: white } stop { stop-color: white }'
// A launcher shows the central 72 dp of a 108 dp adaptive layer.
const ADAPTIVE = `${TRANSPARENT} svg { scale: 0.62 }`

const IMAGES: Image[] = [
  { outputPath: `${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`, sizePx: 1024 },
  {
    outputPath: `${IOS_IMAGES}/AppIcon.appiconset/AppIconDark.png`,
    sizePx: 1024,
    css: TRANSPARENT
  },
  {
    outputPath: `${IOS_IMAGES}/AppIcon.appiconset/AppIconTinted.png`,
    sizePx: 1024,
    css: `${WHITE} #background { fill: black }`
  },
  ...[2, 3].map((scale) => ({
    outputPath: `${IOS_IMAGES}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    sizePx: 120 * scale,
    css: ROUNDED
  })),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      sizePx: 48 * scale,
      css: `${ROUNDED} svg { scale: 0.92 }`
    },
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      sizePx: 108 * scale,
      css: ADAPTIVE
    },
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_monochrome.png`,
      sizePx: 108 * scale,
      css: `${ADAPTIVE} ${WHITE}`
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      sizePx: 24 * scale,
      css: `${TRANSPARENT} ${WHITE} #beam { display: none } #shield { stroke-width: 8 } svg { scale: 1.25 }`
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
      sizePx: 120 * scale,
      css: ROUNDED
    }
  ]),
  {
    outputPath: `${ANDROID_RESOURCES}/drawable-nodpi/status_widget_preview.png`,
    sizePx: 510,
    css: buildFontFaces(),
    svg: 'widgetPreview.svg'
  }
]

function buildFontFaces(): string {
  return readdirSync('assets/fonts')
    .map((fileName) => {
      const data = readFileSync(path.join('assets/fonts', fileName), 'base64')
      return `@font-face { font-family: ${path.parse(fileName).name}; src: url(data:font/ttf;base64,${data}) }`
    })
    .join('\n')
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage()
  for (const { outputPath, sizePx, css = '', svg = 'mark.svg' } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx })
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>` +
        readFileSync(path.join('assets/brand', svg), 'utf8')
    )
    await page.screenshot({ path: outputPath, omitBackground: true })
  }
  await browser.close()
}

void generateIcons()
