// Stands for global.css, which NativeWind compiles only under Metro.
export {}
