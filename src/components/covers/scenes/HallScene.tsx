import { Person, SeatedPerson } from '../parts/people';
import { listSteps, repeatPath, Shape, Stroke } from '../parts/shapes';

function Windows() {
  return (
    <>
      <Shape
        color="skyBlue"
        d={repeatPath('v-44a19 19 0 0 1 38 0v44z', [18, 72, 290, 344], [116])}
      />
      <Shape color="meadow" d={repeatPath('v-10q20-14 38-2v12z', [18, 72, 290, 344], [116])} />
      <Stroke color="star" width={1.6} d={repeatPath('h.1m18 12h.1', [28, 82, 300, 354], [68])} />
      <Stroke
        color="cream"
        width={2.5}
        d={repeatPath('v-44a19 19 0 0 1 38 0v44zm19 0v-63m-19 28h38', [18, 72, 290, 344], [116])}
      />
      <Shape color="sand" d="M0 128h400v52H0z" />
    </>
  );
}

function Stage() {
  return (
    <>
      <Shape color="indigo" d="M128 50h144v82H128z" />
      <Shape color="sheen" d="M192 54h16l32 78h-80z" />
      <Shape color="glow" d="M192 54h16l32 78h-80z" />
      <Shape color="red" d="M126 50h38q-2 36-24 50l6 32h-20zM274 50h-38q2 36 24 50l-6 32h20z" />
      <Stroke
        color="shade"
        width={2}
        d="M138 58q0 22-5 38M150 58q-2 22-13 39M262 58q0 22 5 38M250 58q2 22 13 39"
      />
      <Shape color="coral" d={repeatPath('h19v8a9.5 7 0 0 1-19 0z', listSteps(124, 19, 8), [46])} />
      <Person x={200} y={128} scale={1.55} shirt="gold" skin="darkSkin" hair="bun" pose="waving" />
      <Shape color="wood" d="M185 106h30l-4 6v20h-22v-20zM118 130h164v12H118z" />
      <Shape color="shade" d="M118 135h164v7H118zM189 112h22v3h-22z" />
    </>
  );
}

function Audience() {
  return (
    <>
      <SeatedPerson x={22} y={176} shirt="leaf" skin="lightSkin" hair="long" />
      <SeatedPerson x={62} y={176} shirt="violet" skin="darkSkin" hasRaisedHand />
      <SeatedPerson x={108} y={176} shirt="coral" skin="mediumSkin" hair="bun" />
      <SeatedPerson x={150} y={180} shirt="water" skin="lightSkin" hasRaisedHand />
      <SeatedPerson x={246} y={180} shirt="pink" skin="darkSkin" hair="long" />
      <SeatedPerson x={288} y={176} shirt="leaf" skin="mediumSkin" hasRaisedHand />
      <SeatedPerson x={334} y={176} shirt="gold" skin="lightSkin" hair="bun" />
      <SeatedPerson x={372} y={176} shirt="red" skin="mediumSkin" hair="long" hasRaisedHand />
      <Shape color="bark" d="M0 173h178v7H0zM222 173h178v7H222z" />
    </>
  );
}

export function HallScene() {
  return (
    <>
      <Shape color="wall" d="M0 0h400v180H0z" />
      <Windows />
      <Stage />
      <Audience />
    </>
  );
}
