// What a marker can stand for, with its tags from https://wiki.openstreetmap.org/wiki/Map_features.
// Markers and backups store these ids, so an id never changes. Each also names an icon.

/** A preset that asks one more thing: which of `values` the tag `key` has. */
const asking = (key, values, tags = {}) => ({ tags, key, values: values.split(' ') });

/** @type {Record<string, { tags: Record<string, string>, key?: string, values?: string[] }>} */
export const PRESETS = {
  gate: { tags: { barrier: 'gate' } },
  bench: { tags: { amenity: 'bench' } },
  surfaceChange: asking(
    'surface',
    'asphalt concrete paving_stones sett compacted fine_gravel gravel ground grass sand rock wood',
  ),
  pathJunction: { tags: { junction: 'yes' } },
  crossing: asking('crossing', 'traffic_signals uncontrolled unmarked', { highway: 'crossing' }),
  steps: { tags: { highway: 'steps' } },
  signpost: { tags: { tourism: 'information', information: 'guidepost' } },
  busStop: { tags: { highway: 'bus_stop', public_transport: 'platform', bus: 'yes' } },

  way: asking('highway', 'footway path cycleway bridleway track service residential unclassified'),
  bridge: { tags: { bridge: 'yes' } },
  tunnel: { tags: { tunnel: 'yes' } },
  ford: { tags: { ford: 'yes' } },
  deadEnd: { tags: { noexit: 'yes' } },
  oneWay: { tags: { oneway: 'yes' } },
  access: asking('access', 'private no permissive destination customers'),
  speedLimit: {
    tags: {},
    key: 'maxspeed',
    values: [
      ...[10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110, 120].map(String),
      ...[10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 70].map((limit) => `${limit} mph`),
    ],
  },
  trafficLights: { tags: { highway: 'traffic_signals' } },
  stopSign: { tags: { highway: 'stop' } },
  giveWay: { tags: { highway: 'give_way' } },
  trafficCalming: asking('traffic_calming', 'bump hump table cushion chicane island'),
  kerb: asking('kerb', 'flush lowered raised', { barrier: 'kerb' }),

  bollard: { tags: { barrier: 'bollard' } },
  liftGate: { tags: { barrier: 'lift_gate' } },
  stile: { tags: { barrier: 'stile' } },
  cycleBarrier: { tags: { barrier: 'cycle_barrier' } },
  cattleGrid: { tags: { barrier: 'cattle_grid' } },
  entrance: { tags: { entrance: 'yes' } },

  wasteBasket: { tags: { amenity: 'waste_basket' } },
  recycling: { tags: { amenity: 'recycling', recycling_type: 'container' } },
  streetLamp: { tags: { highway: 'street_lamp' } },
  postBox: { tags: { amenity: 'post_box' } },
  drinkingWater: { tags: { amenity: 'drinking_water' } },
  toilets: { tags: { amenity: 'toilets' } },
  hydrant: { tags: { emergency: 'fire_hydrant' } },
  defibrillator: { tags: { emergency: 'defibrillator' } },
  powerPole: { tags: { power: 'pole' } },
  mast: { tags: { man_made: 'mast' } },

  bicycleParking: { tags: { amenity: 'bicycle_parking' } },
  parking: { tags: { amenity: 'parking' } },
  charging: { tags: { amenity: 'charging_station' } },
  fuel: { tags: { amenity: 'fuel' } },

  shop: asking(
    'shop',
    'convenience supermarket bakery butcher greengrocer kiosk clothes hairdresser bicycle car_repair hardware vacant',
  ),
  cafe: { tags: { amenity: 'cafe' } },
  restaurant: { tags: { amenity: 'restaurant' } },
  pub: { tags: { amenity: 'pub' } },
  pharmacy: { tags: { amenity: 'pharmacy' } },
  cashMachine: { tags: { amenity: 'atm' } },
  hotel: { tags: { tourism: 'hotel' } },
  school: { tags: { amenity: 'school' } },
  worship: { tags: { amenity: 'place_of_worship' } },

  playground: { tags: { leisure: 'playground' } },
  picnicTable: { tags: { leisure: 'picnic_table' } },
  shelter: { tags: { amenity: 'shelter' } },
  infoBoard: { tags: { tourism: 'information', information: 'board' } },
  viewpoint: { tags: { tourism: 'viewpoint' } },
  campSite: { tags: { tourism: 'camp_site' } },
  memorial: { tags: { historic: 'memorial' } },
  tree: { tags: { natural: 'tree' } },
  spring: { tags: { natural: 'spring' } },
  peak: { tags: { natural: 'peak' } },
};

export const PRESET_IDS = Object.keys(PRESETS);
