import { Person } from '../parts/people';
import { Disc, listSteps, repeatPath, Shape, Stroke } from '../parts/shapes';
import { Sky } from '../parts/Sky';

function Grandstand() {
  return (
    <>
      <Shape color="indigo" d="M74 86h144v36H74z" />
      <Shape color="coral" d="M66 88l10-13h140l10 13z" />
      <Stroke color="gold" width={7} d={repeatPath('v3', listSteps(88, 39, 4), [108])} />
      <Stroke color="pink" width={7} d={repeatPath('v3', listSteps(101, 39, 3), [108])} />
      <Stroke color="water" width={7} d={repeatPath('v3', listSteps(114, 39, 3), [108])} />
      <Stroke color="lightSkin" width={5.5} d={repeatPath('h.1', listSteps(88, 26, 5), [101])} />
      <Stroke color="mediumSkin" width={5.5} d={repeatPath('h.1', listSteps(101, 26, 5), [101])} />
      <Shape color="violet" d="M72 111h148v12H72z" />
      <Stroke color="cream" width={2} d={repeatPath('v33', [74, 146, 218], [89])} />
    </>
  );
}

function Floodlights() {
  return (
    <>
      <Shape color="glow" d="M26 62h22l130 118H10zM352 62h22l16 118H222z" />
      <Stroke color="glass" width={2.5} d={repeatPath('v58', [37, 363], [66])} />
      <Shape color="glass" d={repeatPath('h26v14h-26z', [24, 350], [54])} />
      <Stroke
        color="bulb"
        width={4.5}
        d={repeatPath('h.1', [30, 37, 44, 356, 363, 370], [58, 64])}
      />
    </>
  );
}

function Field() {
  return (
    <>
      <Shape color="leaf" d="M0 122h400v58H0z" />
      <Shape
        color="sheen"
        d="M40 122h40l-50 58h-60zM120 122h40l-16 58H86zM200 122h40l16 58h-56zM280 122h40l50 58h-56zM360 122h40v34z"
      />
      <Stroke
        color="cream"
        width={1.2}
        d="M0 127h400M120 127l-30 53M58 150a49 12 0 1 0 98 0a49 12 0 1 0-98 0M400 136H268l30 34h102"
      />
    </>
  );
}

function Goal() {
  return (
    <>
      <Shape color="sheen" d="M310 108h66l10 44h-76z" />
      <Stroke color="cream" width={0.5} d={repeatPath('v44', listSteps(318, 8, 8), [108])} />
      <Stroke color="cream" width={0.5} d={repeatPath('h68', [310], listSteps(115, 7, 6))} />
      <Stroke color="cream" width={3} d="M310 154v-46h66v46" />
    </>
  );
}

export function PitchScene() {
  return (
    <>
      <Sky color="skyBlue" sunX={262} sunY={66} cloudXs={[150, 300]} />
      <Shape
        color="meadow"
        d="M0 124V104a18 18 0 0 1 32-6a22 22 0 0 1 40 6h160a20 20 0 0 1 36-2a24 24 0 0 1 44-4a20 20 0 0 1 38 0a28 28 0 0 1 50 4v22z"
      />
      <Grandstand />
      <Floodlights />
      <Field />
      <Goal />
      <Person x={342} y={157} scale={1.15} shirt="pink" skin="mediumSkin" pose="waving" />
      <Person x={70} y={162} scale={1.2} shirt="gold" skin="lightSkin" pose="running" />
      <Person
        x={160}
        y={160}
        scale={1.2}
        shirt="cream"
        skin="mediumSkin"
        hair="long"
        pose="running"
      />
      <Person x={214} y={172} scale={1.55} shirt="gold" skin="darkSkin" hair="bun" pose="running" />
      <Disc color="cream" x={250} y={158} r={6.5} />
      <Shape color="ink" d="M250 155l3 2l-1 4h-4l-1-4z" />
      <Stroke color="shade" width={3} d="M245 171h10" />
    </>
  );
}
