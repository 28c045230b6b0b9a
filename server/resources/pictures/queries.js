// Pictures are the office's: the logo, house photos and the catalogue.

export const pictureUrl = ({ publicUrl }, id) => id && `${publicUrl}/pictures/${id}`;
