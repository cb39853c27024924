import { z } from "zod";
import { defineRecord } from "@/domain/records";

/** The record's id is the route's. */
export const favoriteRouteRecord = defineRecord("favoriteRoute", () => z.object({}));
