import type { Course } from '@domain/schemas/academy';

export const PHOTO_COURSE: Course = {
  id: 'photos',
  title: 'Photographing a room for renders',
  summary: 'A render keeps the viewpoint of its photo. Take one worth keeping, with just a phone.',
  lessons: [
    {
      id: 'photos-camera',
      title: 'Place the camera',
      video: { media: require('../../../assets/academy/place-the-camera.mp4'), durationSec: 24 },
      text: `A render changes materials and light, but it keeps your viewpoint. If the walls lean in the photo, they lean in the render. The video, which has no sound, corrects a snapshot in four moves.

1. **Level the phone.** Tilting it makes vertical lines lean. Turn on the camera's grid, and line up a door frame with it near each edge of the picture.
2. **Lower it to chest height,** about 1.2 m. From eye level, a level camera shows too much ceiling. In a kitchen, stay high enough to see the worktop.
3. **Face the wall squarely.** Turn until the top and bottom of the far wall run level. The other good view looks clearly into a corner; anything in between looks like a slip.
4. **Step back,** into the doorway if you must, until you see floor, ceiling and both side walls.

Stay on the 1× lens if you can. The ultra-wide one stretches whatever is near the edges, and the render will take the stretched shape for the real one.`,
    },
    {
      id: 'photos-light',
      title: 'Use one kind of light',
      text: `Where a photo is pure white or pure black, a render has nothing to go on, and invents something. Your aim is an even, rather dull picture in which every edge can be seen. The mood comes later.

1. **Switch the lamps off** and open the blinds. Warm bulbs mixed with daylight turn a white wall orange at one end and blue at the other.
2. **Prefer an overcast day,** or an hour when the sun is on another side of the building. A patch of sun on the floor can be mistaken for a rug.
3. **Keep the window to one side.** Side light shows depth and texture. Shooting straight at a window turns the room into a silhouette.
4. **Set the exposure yourself.** Press and hold on a wall of middling brightness to lock it, then darken the picture until the window frames reappear.
5. **Turn off flash, filters and portrait mode.**

In a dark room, stand the phone on a stepladder or a shelf and use the timer. In a room with no window, switch on all the lamps of one kind.

Wipe the lens first. On a building site, most haze is dust.`,
    },
    {
      id: 'photos-prepare',
      title: 'Clear the room and check the shot',
      text: `Whatever is in the photo becomes something in the render. A coat over a chair can come back as a strangely shaped chair.

## Five minutes of clearing

- Take out tools, cables, bins, boxes and people.
- Uncover the lines where walls meet the floor. They tell the render how large the room is.
- Open doors fully, or close them.
- Remove family photos, letters and anything with an address on it.
- Look for yourself in mirrors and glass.

## Take three views

One square to the main wall, one from a corner, and one from the opposite corner. If the picture may become a post, take an upright one too: posts are 4:5 and reels 9:16, so a wide photo loses its sides.

## Before you leave

Zoom in on each photo. Are the far corners sharp? Are the door frames upright? Can you see the bars of the windows? A second try takes ten seconds now, and a journey tomorrow.

Ask the client before you publish a picture of their home. Lintel removes the location from gallery photos, but a view through a window can still give it away.`,
    },
    {
      id: 'photos-prompt',
      title: 'From photo to render',
      text: `In **Studio**, tap **New** and choose **Photo→Render**. Pick the photo, a style and the project. You see the cost before you confirm, and a render that fails is refunded.

## Write the prompt like a finishes schedule

"Make it modern and cosy" leaves every decision to chance. Name the room, then the surfaces from large to small, then the light, then what must stay:

"Living room. Wide oak boards, chalky lime plaster, a low linen sofa. Soft morning light from the left. Keep the windows, the beams and the fireplace."

Say what you want rather than what you don't. "Bare walls" works better than "no pictures".

## Change one thing at a time

When a result is close, make a variation and alter a single material. A client chooses more easily between two pictures that differ in one way.

## Check it before the client sees it

Drag the before and after slider across the picture. Count the windows and doors, and look at the ceiling height, the stairs and the radiators. A render can quietly improve what you have no budget to change.

Present it as a study of mood and materials, not as a drawing, and label it as a render when you publish it.`,
    },
  ],
};
