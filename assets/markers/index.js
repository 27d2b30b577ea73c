// Written by `npm run brand`.
import flag from './flag.png';
import note from './note.png';
import photo from './photo.png';
import audio from './audio.png';
import house from './house.png';
import star from './star.png';
import gate from './gate.png';
import bench from './bench.png';
import surfaceChange from './surfaceChange.png';
import pathJunction from './pathJunction.png';
import crossing from './crossing.png';
import steps from './steps.png';
import signpost from './signpost.png';
import busStop from './busStop.png';
import way from './way.png';
import bridge from './bridge.png';
import tunnel from './tunnel.png';
import ford from './ford.png';
import deadEnd from './deadEnd.png';
import oneWay from './oneWay.png';
import access from './access.png';
import speedLimit from './speedLimit.png';
import trafficLights from './trafficLights.png';
import stopSign from './stopSign.png';
import giveWay from './giveWay.png';
import trafficCalming from './trafficCalming.png';
import kerb from './kerb.png';
import bollard from './bollard.png';
import liftGate from './liftGate.png';
import stile from './stile.png';
import cycleBarrier from './cycleBarrier.png';
import cattleGrid from './cattleGrid.png';
import entrance from './entrance.png';
import wasteBasket from './wasteBasket.png';
import recycling from './recycling.png';
import streetLamp from './streetLamp.png';
import postBox from './postBox.png';
import drinkingWater from './drinkingWater.png';
import toilets from './toilets.png';
import hydrant from './hydrant.png';
import defibrillator from './defibrillator.png';
import powerPole from './powerPole.png';
import mast from './mast.png';
import bicycleParking from './bicycleParking.png';
import parking from './parking.png';
import charging from './charging.png';
import fuel from './fuel.png';
import shop from './shop.png';
import cafe from './cafe.png';
import restaurant from './restaurant.png';
import pub from './pub.png';
import pharmacy from './pharmacy.png';
import cashMachine from './cashMachine.png';
import hotel from './hotel.png';
import school from './school.png';
import worship from './worship.png';
import playground from './playground.png';
import picnicTable from './picnicTable.png';
import shelter from './shelter.png';
import infoBoard from './infoBoard.png';
import viewpoint from './viewpoint.png';
import campSite from './campSite.png';
import memorial from './memorial.png';
import tree from './tree.png';
import spring from './spring.png';
import peak from './peak.png';
import character48 from './character48.png';
import character49 from './character49.png';
import character50 from './character50.png';
import character51 from './character51.png';
import character52 from './character52.png';
import character53 from './character53.png';
import character54 from './character54.png';
import character55 from './character55.png';
import character56 from './character56.png';
import character57 from './character57.png';
import character65 from './character65.png';
import character66 from './character66.png';
import character67 from './character67.png';
import character68 from './character68.png';
import character69 from './character69.png';
import character70 from './character70.png';
import character71 from './character71.png';
import character72 from './character72.png';
import character45 from './character45.png';
import character47 from './character47.png';
import plateLeft from './plateLeft.png';
import plateRight from './plateRight.png';

export default {
  flag,
  note,
  photo,
  audio,
  house,
  star,
  gate,
  bench,
  surfaceChange,
  pathJunction,
  crossing,
  steps,
  signpost,
  busStop,
  way,
  bridge,
  tunnel,
  ford,
  deadEnd,
  oneWay,
  access,
  speedLimit,
  trafficLights,
  stopSign,
  giveWay,
  trafficCalming,
  kerb,
  bollard,
  liftGate,
  stile,
  cycleBarrier,
  cattleGrid,
  entrance,
  wasteBasket,
  recycling,
  streetLamp,
  postBox,
  drinkingWater,
  toilets,
  hydrant,
  defibrillator,
  powerPole,
  mast,
  bicycleParking,
  parking,
  charging,
  fuel,
  shop,
  cafe,
  restaurant,
  pub,
  pharmacy,
  cashMachine,
  hotel,
  school,
  worship,
  playground,
  picnicTable,
  shelter,
  infoBoard,
  viewpoint,
  campSite,
  memorial,
  tree,
  spring,
  peak,
  character48,
  character49,
  character50,
  character51,
  character52,
  character53,
  character54,
  character55,
  character56,
  character57,
  character65,
  character66,
  character67,
  character68,
  character69,
  character70,
  character71,
  character72,
  character45,
  character47,
  plateLeft,
  plateRight,
};
