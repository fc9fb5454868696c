import type { SiteType } from "@fusewell/contract"

interface DemoAddress {
  label: string
  line: string
  city: string
  accessNotes?: string
}

export interface DemoCustomer {
  fullName: string
  phone: string
  email?: string
  siteType?: SiteType
  /** The first is the default. */
  addresses: DemoAddress[]
}

function createHome(line: string, city: string): DemoAddress {
  return { label: "Home", line, city }
}

export const CUSTOMERS = {
  anna: {
    fullName: "Anna Ferri",
    phone: "+393331234567",
    email: "anna.ferri@example.com",
    addresses: [
      {
        label: "Home",
        line: "Via dei Tigli 14",
        city: "Bologna",
        accessNotes: "Bell: Ferri. Second floor, no lift.",
      },
      { label: "Mum’s flat", line: "Via Saragozza 81", city: "Bologna" },
    ],
  },
  paolo: {
    fullName: "Paolo Conti",
    phone: "+393335550111",
    addresses: [createHome("Via Marconi 52", "Casalecchio")],
  },
  elena: {
    fullName: "Elena Serra",
    phone: "+393335550112",
    email: "elena.serra@example.com",
    addresses: [createHome("Via dei Colli 7", "Imola")],
  },
  luca: {
    fullName: "Luca Greco",
    phone: "+393335550113",
    addresses: [createHome("Via Murri 103", "Bologna")],
  },
  bakery: {
    fullName: "Forno Aurora",
    phone: "+393335550114",
    siteType: "industrial",
    addresses: [
      {
        label: "Bakery",
        line: "Via San Donato 38",
        city: "Bologna",
        accessNotes: "Use the yard door and ask for Rita.",
      },
    ],
  },
  nicolo: {
    fullName: "Nicolò D’Angelo",
    phone: "+393335550115",
    addresses: [createHome("Via Emilia 214", "San Lazzaro")],
  },
  marta: {
    fullName: "Marta Venturi",
    phone: "+393335550116",
    addresses: [createHome("Via del Pratello 26", "Bologna")],
  },
  workshop: {
    fullName: "Officina Zanetti",
    phone: "+393335550117",
    siteType: "industrial",
    addresses: [
      {
        label: "Workshop",
        line: "Via dell’Artigiano 5",
        city: "Castel Maggiore",
        accessNotes: "Gate 2. Safety shoes required.",
      },
    ],
  },
  giorgio: {
    fullName: "Giorgio Mazza",
    phone: "+393335550118",
    addresses: [createHome("Via Appia 61", "Imola")],
  },
  fatima: {
    fullName: "Fatima El Idrissi",
    phone: "+393335550119",
    addresses: [createHome("Via Ferrarese 90", "Bologna")],
  },
  hotel: {
    fullName: "Albergo Due Portici",
    phone: "+393335550120",
    siteType: "industrial",
    addresses: [
      {
        label: "Hotel",
        line: "Via Galliera 44",
        city: "Bologna",
        accessNotes: "Sign in at reception.",
      },
    ],
  },
  irene: {
    fullName: "Irene Baldi",
    phone: "+393335550121",
    addresses: [createHome("Via Porrettana 19", "Casalecchio")],
  },
} satisfies Record<string, DemoCustomer>

export type CustomerKey = keyof typeof CUSTOMERS
