// The lengths are coprime, so that no combination repeats.
const FIRST_NAMES = [
  "Carla",
  "Stefano",
  "Lucia",
  "Matteo",
  "Silvia",
  "Franco",
  "Noemi",
  "Enrico",
  "Alice",
  "Tommaso",
  "Rosa",
]
const LAST_NAMES = [
  "Barbieri",
  "Lombardi",
  "Gamberini",
  "Ferrari",
  "Montanari",
  "Popescu",
  "Righi",
  "Cavazza",
  "Galli",
  "Tosi",
  "Marchesini",
  "Hu",
  "Poli",
]
const STREETS = [
  "Via Garibaldi",
  "Via Mazzini",
  "Via Carducci",
  "Viale Dante",
  "Via Matteotti",
  "Via Verdi",
  "Via Pascoli",
]
const CITIES = ["Bologna", "Casalecchio", "Bologna", "San Lazzaro", "Bologna"]

function pickCyclically(values: string[], index: number) {
  return values[index % values.length] ?? ""
}

/** Returns a different person for each `index`, who phones the office and has never used the app. */
export function createCaller(index: number) {
  return {
    fullName: `${pickCyclically(FIRST_NAMES, index)} ${pickCyclically(LAST_NAMES, index)}`,
    phone: `+39347555${1000 + index * 37}`,
    address: {
      label: "Home",
      line: `${pickCyclically(STREETS, index)} ${1 + ((index * 17) % 90)}`,
      city: pickCyclically(CITIES, index),
    },
  }
}
