-- Fixed-window counts of sent codes and of photo uploads. key is a keyed hash.
ALTER TABLE send_counters RENAME TO quota_counters;
ALTER TABLE quota_counters RENAME send_count TO use_count;
ALTER TABLE quota_counters RENAME CONSTRAINT send_counters_pkey TO quota_counters_pkey;
ALTER TABLE quota_counters
  RENAME CONSTRAINT send_counters_send_count_check TO quota_counters_use_count_check;
