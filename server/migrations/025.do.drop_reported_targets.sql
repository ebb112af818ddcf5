DROP TABLE reported_targets;
