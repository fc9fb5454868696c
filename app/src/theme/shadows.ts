export const SHADOWS = {
  tile: { boxShadow: "0 2px 6px rgba(0, 0, 0, 0.1)" },
  bottomBar: { boxShadow: "0 -2px 8px rgba(0, 0, 0, 0.04)" },
  floating: { boxShadow: "0 6px 20px rgba(0, 0, 0, 0.2)" },
}
