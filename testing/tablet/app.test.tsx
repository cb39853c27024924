// One file for each preset: with a cold cache, every further file would compile the whole app again.
import "./screens";
import "./search";
import "./storage";
import "./tasks";
