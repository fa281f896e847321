/** From this width, in landscape, the app has a side rail and shows list and detail together. */
export const WIDE_MIN_PX = 960;
export const GUTTER_PX = 20;
/** Room under a scroll area's content, so that the floating mic covers none of it. */
export const MIC_CLEARANCE_PX = 104;
