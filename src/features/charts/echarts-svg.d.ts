// The package's own `/svgChart` entry skips its web twin, and its root entry needs Skia.
declare module '@wuba/react-native-echarts/lib/module/svg/svgChart' {
  export { default, SVGRenderer } from '@wuba/react-native-echarts/svgChart';
}
