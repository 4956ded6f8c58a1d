import { Person } from '../parts/people';
import { Pine } from '../parts/plants';
import { Disc, Shape, Stroke } from '../parts/shapes';
import { Sky } from '../parts/Sky';

function Peaks() {
  return (
    <>
      <Shape color="distant" d="M0 112l44-36l50 36l116-14l50 10l96-26l44 30v40H0z" />
      <Shape color="violet" d="M40 142l100-90l74 70l66-56l90 76z" />
      <Shape
        color="cream"
        d="M140 52l27 26l-14-3l-8 10l-10-11l-22 2zM280 66l24 20l-14-2l-7 8l-8-9l-17 2z"
      />
      <Shape
        color="shade"
        d="M140 52l74 70l-22 20h-34l-14-44l6-14zM280 66l90 76h-74l-12-36l4-14z"
      />
    </>
  );
}

function Camp() {
  return (
    <>
      <Shape color="gold" d="M82 168l28-40h40l26 40z" />
      <Shape color="coral" d="M82 168l28-40l26 40z" />
      <Shape color="window" d="M100 168l10-24l9 24z" />
      <Disc color="glow" x={208} y={162} r={22} />
      <Shape color="coral" d="M208 150q14 14 5 21h-10q-8-8 5-21z" />
      <Shape color="bulb" d="M208 159q7 8 2 12h-4q-4-4 2-12z" />
      <Stroke color="bark" width={3} d="M198 174l20-3M198 171l20 3" />
      <Person x={236} y={174} scale={1.1} shirt="red" skin="lightSkin" hair="long" />
      <Person x={256} y={175} scale={1.15} shirt="gold" skin="darkSkin" pose="waving" />
    </>
  );
}

export function MountainsScene() {
  return (
    <>
      <Sky color="skyBlue" sunX={218} sunY={70} cloudXs={[60, 326]} />
      <Peaks />
      <Shape color="meadow" d="M0 128q70-12 150 6t250-8v54H0z" />
      <Shape color="water" d="M170 142q70-10 150-2q30 10-20 18h-90q-50-6-40-16z" />
      <Stroke color="cream" width={1.2} d="M226 145h22M262 150h26" />
      <Shape color="grass" d="M0 146q90-10 180 8t220-2v28H0z" />
      <Camp />
      <Pine x={52} y={160} color="leaf" />
      <Pine x={22} y={178} scale={1.7} />
      <Pine x={326} y={166} scale={0.9} color="leaf" />
      <Pine x={388} y={168} scale={1.2} color="leaf" />
      <Pine x={358} y={180} scale={1.6} />
    </>
  );
}
