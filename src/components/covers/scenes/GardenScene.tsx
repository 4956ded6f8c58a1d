import { Person } from '../parts/people';
import { Tree } from '../parts/plants';
import { listSteps, repeatPath, Shape, Stroke } from '../parts/shapes';
import { Sky } from '../parts/Sky';

function Greenhouse() {
  return (
    <>
      <Shape color="window" d="M40 142v-40l40-26l40 26v40z" />
      <Shape
        color="leaf"
        d={repeatPath('q-12-10-6-24q7 6 6 16q2-14 10-16q2 16-10 24z', [53, 104], [136])}
      />
      <Stroke
        color="pine"
        width={2}
        d="M40 142v-40l40-26l40 26v40M40 102h80M68 142V84M92 142V84M40 119h28M92 119h28"
      />
      <Shape color="coral" d="M38 134h30v10H38zM92 134h30v10H92z" />
    </>
  );
}

function RaisedBeds() {
  return (
    <>
      <Shape
        color="pine"
        d={repeatPath('q-10-6-8-15q7 2 8 9q1-7 8-9q2 9-8 15z', listSteps(30, 21, 6), [160])}
      />
      <Stroke color="coral" width={6} d={repeatPath('v1', listSteps(30, 21, 6), [160])} />
      <Stroke color="bark" width={1.2} d={repeatPath('v-32', listSteps(262, 20, 4), [162])} />
      <Stroke
        color="leaf"
        width={11}
        d={repeatPath('l-2-7l4-6l-2-6', listSteps(262, 20, 4), [158])}
      />
      <Stroke
        color="red"
        width={4.5}
        d={repeatPath('h.1m6-7h.1m-5-7h.1', listSteps(259, 20, 4), [154])}
      />
      <Shape color="wood" d="M16 162h134v15H16zM248 162h88v15h-88z" />
      <Shape color="shade" d="M16 169h134v2H16zM248 169h88v2h-88z" />
    </>
  );
}

function Sunflowers() {
  return (
    <>
      <Stroke
        color="pine"
        width={2}
        d="M356 180v-42M380 180v-54M356 164l-7-6M380 156l8-7M380 168l-7-6"
      />
      <Stroke color="gold" width={6} d="M348 138h16m-8-8v16m-6-14l12 12m0-12l-12 12" />
      <Stroke color="gold" width={6} d="M372 126h16m-8-8v16m-6-14l12 12m0-12l-12 12" />
      <Stroke color="bark" width={9} d="M356 138h.1M380 126h.1" />
    </>
  );
}

export function GardenScene() {
  return (
    <>
      <Sky color="skyMint" sunX={232} sunY={70} cloudXs={[120, 290]} />
      <Shape color="meadow" d="M0 108q70-30 160-4t240-12v88H0z" />
      <Tree x={176} y={112} scale={0.5} color="grass" />
      <Tree x={196} y={116} scale={0.4} color="grass" />
      <Shape color="cream" d={repeatPath('v-17l3-4l3 4v17z', listSteps(2, 10, 40), [136])} />
      <Stroke color="cream" width={2} d="M0 124h400" />
      <Shape color="grass" d="M0 134h400v46H0z" />
      <Shape color="sand" d="M186 134h20q2 24 34 46h-74q22-22 20-46z" />
      <Greenhouse />
      <RaisedBeds />
      <Sunflowers />
      <Tree x={334} y={138} scale={1.45} />
      <Stroke color="coral" width={5} d="M318 96h.1M338 76h.1M352 102h.1M326 82h.1M346 90h.1" />
      <Tree x={10} y={142} scale={1.3} color="pink" />
      <Person
        x={166}
        y={164}
        scale={1.35}
        shirt="violet"
        skin="mediumSkin"
        hair="long"
        pose="waving"
      />
      <Person x={220} y={168} scale={1.45} shirt="coral" skin="darkSkin" pose="walking" />
      <Shape color="indigo" d="M229 148h10v4l7-5l1 2l-8 9h-10z" />
    </>
  );
}
