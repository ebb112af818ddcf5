DROP TABLE reported_target_total;
