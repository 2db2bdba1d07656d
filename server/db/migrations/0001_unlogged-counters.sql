-- Every request writes here, and a crash may forget the counts.
ALTER TABLE "rate_counters" SET UNLOGGED;
