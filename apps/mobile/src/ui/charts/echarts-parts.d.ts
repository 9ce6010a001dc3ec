// ECharts types only its barrels, and Metro would bundle every chart in them.
declare module 'echarts/lib/chart/pie/install.js' {
  export const install: typeof import('echarts/charts').PieChart;
}
declare module 'echarts/lib/chart/line/install.js' {
  export const install: typeof import('echarts/charts').LineChart;
}
declare module 'echarts/lib/component/grid/installSimple.js' {
  export const install: typeof import('echarts/components').GridSimpleComponent;
}
